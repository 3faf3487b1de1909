export const pressButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
