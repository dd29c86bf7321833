import { isManager, mayAddPeople } from '@/domain/roles';
import { NotAvailable, Page } from '@/src/components';
import { useParams } from '@/src/hooks/navigation';
import { useOrganisation, useUser } from '@/src/hooks/records';
import { CategoriesTab } from './CategoriesTab';
import { FleetTab } from './FleetTab';
import { LogTab } from './LogTab';
import { PeopleTab } from './PeopleTab';
import { VesselsTab } from './VesselsTab';

const TABS = [
  { value: 'vessels', label: 'Vessels', Content: VesselsTab, addLabel: 'Add vessel' },
  { value: 'people', label: 'People', Content: PeopleTab, addLabel: 'Add person', forCaptains: true },
  { value: 'categories', label: 'Categories', Content: CategoriesTab, addLabel: 'Add category' },
  { value: 'fleet', label: 'Fleet', Content: FleetTab, forCaptains: true },
  { value: 'log', label: 'Log', Content: LogTab },
];

export function AdminScreen() {
  const user = useUser();
  const fleet = useOrganisation();
  const options = TABS.filter(({ forCaptains }) => forCaptains || isManager(user));
  const [{ tab = options[0].value, add }, setParams] = useParams();
  const { Content, addLabel } = options.find(({ value }) => value === tab) ?? {};
  return (
    <Page
      overline={fleet?.name}
      title="Admin"
      main={addLabel && mayAddPeople(user) && { label: addLabel, onPress: () => setParams({ add: '1' }) }}
      tabs={{
        options,
        value: tab,
        onChange: (next) => setParams({ tab: next, add: undefined, person: undefined }),
      }}
    >
      {Content ? (
        <Content adding={Boolean(add)} onAddClose={() => setParams({ add: undefined })} />
      ) : (
        <NotAvailable />
      )}
    </Page>
  );
}
