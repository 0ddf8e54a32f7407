// The package's own phone entry is CommonJS. It pulls in a second three.js, which calls a Node function as it loads.
// @ts-expect-error This build has no types. Callers take theirs from fiber.ts.
export * from '@react-three/fiber/native/dist/react-three-fiber-native.esm.js';
