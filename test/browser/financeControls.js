const control = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const [radio, tab, textbox] = ['radio', 'tab', 'textbox'].map(control);

export const row = (page, text) => page.getByRole('row').filter({ hasText: text });
