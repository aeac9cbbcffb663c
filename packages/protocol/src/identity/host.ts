import punycode from 'punycode/punycode.js';

const MAX_HOSTNAME_LENGTH = 253;
const MAX_PORT = 65535;
const DEFAULT_PORT = 443;
const HOST = /^([a-z0-9.-]+)(?::([1-9]\d{0,4}))?$/;
const LABEL = /^[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?$/;
/** URL parsers read a hostname whose last label is a number as an IPv4 address. */
const IP_LITERAL = /(?:^|\.)(?:\d+|0x[0-9a-f]*)$/;
const LOOPBACK_HOST = /^(?:(?:.+\.)?localhost|127(?:\.(?:25[0-5]|2[0-4]\d|1?\d?\d)){3})(?::\d+)?$/;
/** An optional web scheme, the hostname, an optional port, and an optional path or query. */
const PASTED_HOST = /^(?:https?:\/\/)?([^\s/:?#@\\]+)(?::(\d+))?(?:[/?#]\S*)?$/;

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST.test(host);
}

/** Whether `host` is in the canonical form that addresses and signatures use. */
export function isValidHost(host: string): boolean {
  const [, hostname, port] = HOST.exec(host) ?? [];
  if (hostname === undefined || hostname.length > MAX_HOSTNAME_LENGTH) return false;
  if (port !== undefined && (Number(port) > MAX_PORT || Number(port) === DEFAULT_PORT)) {
    return false;
  }
  if (IP_LITERAL.test(hostname)) return isLoopbackHost(hostname);
  return hostname.split('.').every((label) => LABEL.test(label));
}

/** Folds case and compatibility forms, and drops the invisible characters that copying adds. */
export function foldTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase()
    .trim();
}

/** Reads a host or a web address as people type or paste it. Returns null if it is neither. */
export function normalizeHost(text: string): string | null {
  const [, typedHostname, port] = PASTED_HOST.exec(foldTypedText(text)) ?? [];
  if (typedHostname === undefined || typedHostname.length > MAX_HOSTNAME_LENGTH + 1) return null;
  const hostname = punycode.toASCII(typedHostname).replace(/\.$/, '');
  const hasDefaultPort = port === undefined || Number(port) === DEFAULT_PORT;
  const host = hasDefaultPort ? hostname : `${hostname}:${Number(port)}`;
  return isValidHost(host) ? host : null;
}

/** The base URL of a server. Only a loopback host is reached without TLS. */
export function buildServerUrl(host: string, scheme: 'http' | 'ws'): string {
  return isLoopbackHost(host) ? `${scheme}://${host}` : `${scheme}s://${host}`;
}
