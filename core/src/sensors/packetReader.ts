/** Reads consecutive little-endian fields. Bytes beyond the end read as 0 and set `isTruncated`. */
export class PacketReader {
  private readonly packet: Uint8Array;
  private offset = 0;

  constructor(packet: Uint8Array) {
    this.packet = packet;
  }

  get isTruncated(): boolean {
    return this.offset > this.packet.length;
  }

  skipBytes(byteCount: number): void {
    this.offset += byteCount;
  }

  readUint8(): number {
    return this.packet[this.offset++] ?? 0;
  }

  readUint16(): number {
    return this.readUint8() + this.readUint8() * 2 ** 8;
  }

  readUint32(): number {
    return this.readUint16() + this.readUint16() * 2 ** 16;
  }

  readInt16(): number {
    const value = this.readUint16();
    return value < 2 ** 15 ? value : value - 2 ** 16;
  }
}
