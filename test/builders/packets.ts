/** `hex` may have spaces between its fields. */
export function parseHex(hex: string): Uint8Array {
  return Buffer.from(hex.replaceAll(' ', ''), 'hex');
}

/** A CSC Measurement packet with crank data only. */
export function buildCrankPacket(count: number, eventTicks: number): Uint8Array {
  const packet = Buffer.alloc(5);
  packet.writeUInt8(0b10);
  packet.writeUInt16LE(count, 1);
  packet.writeUInt16LE(eventTicks, 3);
  return packet;
}

/** A CSC Measurement packet with wheel data only. */
export function buildWheelPacket(count: number, eventTicks: number): Uint8Array {
  const packet = Buffer.alloc(7);
  packet.writeUInt8(0b01);
  packet.writeUInt32LE(count, 1);
  packet.writeUInt16LE(eventTicks, 5);
  return packet;
}
