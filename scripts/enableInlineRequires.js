/** Evaluates each module on first use, so Firebase and unopened screens cost nothing at launch. */
exports.enableInlineRequires = (metroConfig) => {
  metroConfig.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return metroConfig;
};
