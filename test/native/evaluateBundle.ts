import { runInNewContext } from 'node:vm';

const PLATFORM_PACKAGE_PATTERN = /^@?expo|react-native|^@rnmapbox/;

/**
 * Runs a Metro bundle in Node. Each platform package exports its entry in `stubsByPackage`, or nothing.
 * Returns the source paths of the evaluated modules, in an array that grows as further modules load.
 */
export function evaluateBundle({ code, sourcePaths }, stubsByPackage) {
  const definitionsById = new Map();
  const evaluatedPaths = [];

  function requireModule(moduleId) {
    const definition = definitionsById.get(moduleId);
    if (!definition.module) {
      // The source map lists the polyfills, then every module in order of definition.
      const sourcePath = sourcePaths.at(definition.index - definitionsById.size);
      const packageName = sourcePath.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? '';
      evaluatedPaths.push(sourcePath);
      const module = (definition.module = { exports: stubsByPackage[packageName] ?? {} });
      if (!PLATFORM_PACKAGE_PATTERN.test(packageName)) {
        definition.factory(
          globals,
          requireModule,
          null,
          null,
          module,
          module.exports,
          definition.dependencyIds,
        );
      }
    }
    return definition.module.exports;
  }

  const globals = {
    __d: (factory, moduleId, dependencyIds) =>
      definitionsById.set(moduleId, { factory, dependencyIds, index: definitionsById.size }),
    __r: requireModule,
  };
  runInNewContext(code, globals);
  return evaluatedPaths;
}
