/** Node's own `require`. It loads ES modules under tsx and Jest alike, which Jest's cannot. */
export const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
