// Seeing Node's Buffer, @exodus/bytes expects Node's TextDecoder and not Expo's UTF-8-only one.
globalThis.TextDecoder = require('node:util').TextDecoder;
