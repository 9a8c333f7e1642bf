import { dirname, resolve, sep } from 'node:path';

const SERVER_PATH = /\/apps\/server\/src\/(?<area>[^/]+)(?:\/(?<name>[^/]+)(?<inner>.*))?$/;
const INDEX = /^(\/index(\.[jt]s)?)?$/;

/**
 * @param {string} path
 * @returns {{ isPlatform: boolean, feature: string | undefined, isIndex: boolean }}
 */
function locate(path) {
  const { area, name, inner = '' } = SERVER_PATH.exec(path.replaceAll(sep, '/'))?.groups ?? {};
  return {
    isPlatform: area === 'platform',
    feature: area === 'features' ? name : undefined,
    isIndex: INDEX.test(inner),
  };
}

/**
 * @param {string[]} order
 * @param {string} file
 * @param {string} specifier
 * @returns {string | undefined} What is wrong with this import, if anything.
 */
function findFault(order, file, specifier) {
  if (!specifier.startsWith('.')) return undefined;
  const from = locate(resolve(file));
  const to = locate(resolve(dirname(file), specifier));
  if (!to.feature || to.feature === from.feature) return undefined;
  if (from.isPlatform) return `The platform may not import a feature (${to.feature}).`;
  if (!from.feature) return undefined;

  const unknown = [from.feature, to.feature].find((feature) => !order.includes(feature));
  if (unknown) return `Give ${unknown} its place in the feature order, in eslint.config.js.`;
  if (order.indexOf(to.feature) > order.indexOf(from.feature)) {
    return `${from.feature} may not import the later feature ${to.feature}. Publish an event instead.`;
  }
  return to.isIndex ? undefined : `Import ${to.feature} through its index.ts.`;
}

/**
 * An ESLint rule: features import only earlier ones, through index.ts, and the platform none.
 * @param {string[]} order
 * @returns {import('eslint').Rule.RuleModule}
 */
export function featureOrder(order) {
  return {
    meta: { type: 'problem', schema: [] },
    create: (context) => ({
      ':matches(ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration, TSImportType) > Literal.source'(
        /** @type {import('estree').Literal} */ node,
      ) {
        const message = findFault(order, context.filename, String(node.value));
        if (message) context.report({ node, message });
      },
    }),
  };
}
