export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const pressRadio = (scope, name) => scope.getByRole('radio', { name }).click();

export const toggleSwitch = (scope, name) => scope.getByRole('switch', { name }).click();
