import { DocumentsScreen } from './DocumentsScreen';

export const routes = [
  {
    name: 'documents',
    title: 'Documents',
    icon: 'folder',
    component: DocumentsScreen,
    order: { manager: 50, captain: 50, crew: 30 },
    vessel: 'one',
  },
];
