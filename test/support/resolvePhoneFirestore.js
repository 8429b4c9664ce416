/**
 * A Jest resolver that selects the Firestore SDK's React Native build, which listens over
 * WebChannel. The Node build uses gRPC, and the emulator's gRPC streams are not thread-safe: a
 * concurrent commit can corrupt a stream, and a closing stream can fail an unrelated commit.
 */
module.exports = (request, options) =>
  options.defaultResolver(
    request,
    request === '@firebase/firestore' ? { ...options, conditions: ['react-native'] } : options,
  );
