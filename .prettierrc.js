module.exports = {
  arrowParens: 'avoid',
  printWidth: 100,
  proseWrap: 'always',
  singleQuote: true,
};
