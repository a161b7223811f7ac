function parseUuid(uuid: string): bigint {
  return BigInt(`0x${uuid.replaceAll('-', '')}`);
}

/**
 * Returns the id of the two-person chat of two teammates, in either order. Both phones derive the
 * same id, so each can start the chat offline. It is the XOR of the three ids as a version 8 UUID.
 */
export function getDirectChatId(teamId: string, userId: string, peerId: string): string {
  const bits = parseUuid(teamId) ^ parseUuid(userId) ^ parseUuid(peerId);
  return bits
    .toString(16)
    .padStart(32, '0')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-8$3-8$4-$5');
}
