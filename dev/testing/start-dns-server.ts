import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

const TYPE_CODES = { A: 1, CNAME: 5, TXT: 16, AAAA: 28 };
const RESPONSE_CODES = { NOERROR: 0, SERVFAIL: 2, NXDOMAIN: 3 };
const HEADER_BYTES = 12;

export interface DnsAnswer {
  type: keyof typeof TYPE_CODES;
  /** The record's data in wire format (RFC 1035, section 3.3). */
  data: Buffer;
}

export interface DnsServerBehavior {
  answers?: DnsAnswer[];
  /** Null never responds. */
  responseCode?: keyof typeof RESPONSE_CODES | null;
}

/** Starts a name server on loopback that answers for any name, until the test ends. Returns its address and port. */
export async function startDnsServer({ answers = [], responseCode = 'NOERROR' }: DnsServerBehavior): Promise<string> {
  const socket = createSocket('udp4');
  socket.on('message', (query, sender) => {
    if (responseCode === null) return;
    socket.send(buildResponse(query, answers, RESPONSE_CODES[responseCode]), sender.port, sender.address);
  });
  socket.bind(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => void socket.close());
  return `127.0.0.1:${socket.address().port}`;
}

/** Prefixes each string with its length, as in a name's labels and a TXT record's chunks. */
export function encodeStrings(strings: string[]): Buffer {
  return Buffer.concat(strings.flatMap((text) => [Buffer.from([text.length]), Buffer.from(text)]));
}

function buildResponse(query: Buffer, answers: DnsAnswer[], responseCode: number): Buffer {
  const typeOffset = query.indexOf(0, HEADER_BYTES) + 1;
  const question = query.subarray(HEADER_BYTES, typeOffset + 4);
  const matches = answers.filter(({ type }) => TYPE_CODES[type] === query.readUInt16BE(typeOffset));
  const header = encodeWords([query.readUInt16BE(0), 0x8180 | responseCode, 1, matches.length, 0, 0]);
  // Each record has a pointer to the question's name, its type, the Internet class, a TTL of 60 s and its data's length.
  const records = matches.flatMap(({ type, data }) => [
    encodeWords([0xc00c, TYPE_CODES[type], 1, 0, 60, data.length]),
    data,
  ]);
  return Buffer.concat([header, question, ...records]);
}

function encodeWords(words: number[]): Buffer {
  return Buffer.from(words.flatMap((word) => [word >> 8, word & 0xff]));
}
