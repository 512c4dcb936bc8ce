import { plainDigits } from "../utils/typed.js";
import { DEFAULT_PORT } from "./protocol.js";

const ADDRESS = /^(\d{1,3})[., ](\d{1,3})[., ](\d{1,3})[., ](\d{1,3})(?:(?:[:, ]|[:, ]?port[: ]?)(\d{1,5}))?$/i;

/** Reads an address such as " 192.168.1.20 " or "192,168,1,20 : 41230". Returns `{ value: { host, port } }` or `{ error }`. */
export function parseAddress(text) {
  const clean = plainDigits(text)
    .trim()
    .replace(/\s*([.,:])\s*/g, "$1")
    .replace(/\s+/g, " ");
  const match = clean.match(ADDRESS);
  const parts = match?.slice(1, 5).map(Number);
  if (!parts || parts[0] === 0 || parts.some((part) => part > 255))
    return { error: "Type the address that the server shows, such as 192.168.1.20." };
  const port = Number(match[5] ?? DEFAULT_PORT);
  if (port < 1 || port > 65535) return { error: "The port must be from 1 to 65535." };
  return { value: { host: parts.join("."), port } };
}

/** Returns `{ value }` or `{ error }`. */
export function parseCode(text) {
  const value = plainDigits(text).replace(/\s/g, "");
  return /^\d{4}$/.test(value) ? { value } : { error: "Type the 4 digits that the server shows." };
}

/** What `parseAddress` reads back. */
export const formatAddress = (host, port) => (port === DEFAULT_PORT ? host : `${host}:${port}`);
