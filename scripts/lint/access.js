const COMPARISON = 'BinaryExpression[operator=/^[!=]==$/]'
const OWNER = '/(^|\\.)(ownerId|createdBy)$/'

/** For `no-restricted-syntax`: the usual ways of deciding access by hand. */
export const ACCESS_CHECKS = [
  `${COMPARISON}[right.type="Literal"] > MemberExpression.left[property.name="role"]` +
    ':matches([object.name=/^(user|caller)$/], [object.property.name="user"])',
  'VariableDeclarator[init.property.name="user"] > ObjectPattern > Property[key.name="role"]',
  `${COMPARISON} > MemberExpression[property.name=${OWNER}]`,
  `CallExpression[arguments.0.value=${OWNER}][arguments.2.object.property.name="user"]`,
].map((selector) => ({
  selector,
  message: 'Roles and owners are compared in server/src/features/policy alone.',
}))
