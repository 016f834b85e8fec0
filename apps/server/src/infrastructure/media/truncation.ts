// libheif and PDFium both open a truncated file and leave its missing part blank, so the container is checked first.

const BOX_HEADER_BYTES = 8;
const BOX_SIZE_TO_END_OF_FILE = 0;
const BOX_SIZE_IN_64_BITS = 1;

/** A HEIC file is a sequence of boxes that start with their size and type. The `mdat` box holds the pixels. */
export function isHeicTruncated(content: Uint8Array): boolean {
  const file = Buffer.from(content.buffer, content.byteOffset, content.length);
  let offset = 0;
  while (offset + 2 * BOX_HEADER_BYTES <= file.length) {
    const sizeField = file.readUInt32BE(offset);
    const size =
      sizeField === BOX_SIZE_IN_64_BITS ? Number(file.readBigUInt64BE(offset + BOX_HEADER_BYTES)) : sizeField;
    if (size === BOX_SIZE_TO_END_OF_FILE) {
      return false;
    }
    if (offset + size > file.length) {
      // Anything else is data that a camera appended, or a box without which libheif refuses the file.
      return file.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES) === 'mdat';
    }
    offset += size;
  }
  return false;
}

/** A complete PDF has an end-of-file marker after its last object. Other bytes may follow the marker. */
export function isPdfTruncated(content: Uint8Array): boolean {
  const file = Buffer.from(content.buffer, content.byteOffset, content.length);
  return file.lastIndexOf('%%EOF') < file.lastIndexOf('endobj');
}
