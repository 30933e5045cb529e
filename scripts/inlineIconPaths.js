const iconPaths = require('@mdi/js');

/**
 * Babel plugin that replaces each named import from `@mdi/js` with a string constant.
 * Metro does no tree shaking, and would otherwise bundle every icon of the package.
 */
module.exports = function inlineIconPaths({ types }) {
  return {
    visitor: {
      ImportDeclaration(declaration) {
        if (declaration.node.source.value !== '@mdi/js') {
          return;
        }
        const constants = declaration.node.specifiers.map(({ local, imported }) =>
          types.variableDeclarator(local, types.stringLiteral(iconPaths[imported.name])),
        );
        declaration.replaceWith(types.variableDeclaration('const', constants));
      },
    },
  };
};
