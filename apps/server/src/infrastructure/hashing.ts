import { createHash, createHmac } from 'node:crypto';

export function calculateSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** `purpose` keeps a signature that was made for one use from being valid for another. */
export function calculateHmac(secret: string, purpose: string, content: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${content}`).digest('hex');
}
