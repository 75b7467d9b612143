import SegmentedControl from '../../common/components/SegmentedControl';
import { useDevSetting } from '../devSetting';
import { selectedStore } from '../drivers/localBilling';
import PanelButton from './PanelButton';
import PanelCard from './PanelCard';

const STORE_OPTIONS = [
  { value: 'apple', label: 'App Store' },
  { value: 'google', label: 'Google Play' },
];
const LABELS_BY_EVENT = {
  renew: 'Renew the subscription',
  cancel: 'Turn off renewal',
  expire: 'Let it expire',
  refund: 'Refund it',
};

export default function StoreCard({ runtime: { drivers, services } }) {
  const store = useDevSetting({ setting: selectedStore });
  const buyPremium = () =>
    services.session.getUser() ? services.billing.purchase() : 'Sign in first.';
  return (
    <PanelCard title="Store">
      <SegmentedControl
        label="Store"
        options={STORE_OPTIONS}
        value={store}
        onChange={selectedStore.set}
      />
      <PanelButton label="Buy Premium" action={buyPremium} />
      {Object.entries(LABELS_BY_EVENT).map(([event, label]) => (
        <PanelButton key={event} label={label} action={() => drivers.billing.triggerEvent(event)} />
      ))}
    </PanelCard>
  );
}
