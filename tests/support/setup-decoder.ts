// The decoder chooses its implementation when it loads. Hiding Buffer selects the one that a phone runs.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
