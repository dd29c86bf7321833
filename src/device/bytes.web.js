export const bytesAt = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());
