import { createInterface } from 'node:readline';
import { startProductionProcess, type ProductionProcess } from '@rental/server/testing/production-process';

// No server can listen on port 0, so a request fails unless it is routed to a running process.
const CLUSTER_URL = 'http://127.0.0.1:0';

interface Member extends ProductionProcess {
  traffic: { writeCount: number; pendingWriteCount: number };
}

function replaceHost(url: string, server?: Member): URL {
  const target = new URL(url);
  target.host = new URL(server?.url ?? CLUSTER_URL).host;
  return target;
}

async function sendRequest(server: Member | undefined, url: string, init?: RequestInit): Promise<Response> {
  const response = fetch(replaceHost(url, server), init);
  if (!server || (init?.method ?? 'GET') === 'GET') {
    return response;
  }
  server.traffic.writeCount += 1;
  server.traffic.pendingWriteCount += 1;
  return response.finally(() => (server.traffic.pendingWriteCount -= 1));
}

/** Production processes, with a `fetch` and a `WebSocket` that choose among them as a load balancer does. */
export function createCluster(variables: Record<string, string>) {
  const members = new Set<Member>();
  const startups: Promise<ProductionProcess>[] = [];
  const logLines: string[] = [];
  let selectionCount = 0;
  let isClosed = false;

  function selectMember(): Member | undefined {
    selectionCount += 1;
    return [...members][selectionCount % members.size];
  }

  return {
    url: CLUSTER_URL,
    fetch: (url: string, init?: RequestInit) => sendRequest(selectMember(), url, init),
    WebSocket: class extends WebSocket {
      constructor(url: string) {
        super(replaceHost(url, selectMember()));
      }
    },
    logLines,
    async startProcess(): Promise<Member> {
      if (isClosed) {
        throw new Error('The cluster is closed');
      }
      const startup = startProductionProcess(variables, 'pipe');
      startups.push(startup);
      const member = { ...(await startup), traffic: { writeCount: 0, pendingWriteCount: 0 } };
      createInterface(member.child.stdout).on('line', (line) => logLines.push(line));
      members.add(member);
      member.child.once('exit', () => members.delete(member));
      return member;
    },
    /** Also kills the processes that are still starting. */
    async close() {
      isClosed = true;
      await Promise.allSettled(startups.map(async (startup) => (await startup).stop('SIGKILL')));
    },
  };
}
