import { isIP, isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV4_MAPPED_PREFIX = '0:0:0:0:0:ffff';

/**
 * Each trusted proxy appends its peer's address to `forwardedFor`. Entries further left come from
 * the client and can be forged.
 */
export function getClientAddress(
  socketAddress: string,
  forwardedFor: string | undefined,
  trustedProxyCount: number,
): string {
  if (trustedProxyCount === 0) return socketAddress;

  const forwardedAddress = forwardedFor?.split(',').at(-trustedProxyCount)?.trim() ?? '';
  return isIP(forwardedAddress) ? forwardedAddress : socketAddress;
}

/** Returns the eight lowercase hexadecimal groups, without leading zeros. */
function expandIpv6(address: string): string[] {
  const addressWithoutZone = address.replace(/%.*/, '');
  const canonicalAddress = new URL(`http://[${addressWithoutZone}]`).hostname.slice(1, -1);
  const [head = [], tail = []] = canonicalAddress
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail];
}

/** An IPv6 subscriber controls a whole /64, so that prefix counts as one client. */
export function normalizeClientAddress(address: string): string {
  if (!isIPv6(address)) return address;

  const groups = expandIpv6(address);
  if (groups.slice(0, 6).join(':') === IPV4_MAPPED_PREFIX) {
    const ipv4Groups = groups.slice(6).map((group) => parseInt(group, 16));
    return ipv4Groups.flatMap((group) => [group >> 8, group & 0xff]).join('.');
  }
  return `${groups.slice(0, 4).join(':')}::/64`;
}
