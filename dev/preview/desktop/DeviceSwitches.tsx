import { BILLING_OUTCOMES } from '../../billing.fake';
import type { LocationOutcome } from '../controls.types';
import { useSwitches } from '../switches';

const LOCATION_OUTCOMES: LocationOutcome[] = ['granted', 'denied', 'blocked', 'noFix'];

export function DeviceSwitches() {
  const switches = useSwitches();

  return (
    <section>
      <h2>Device</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={switches.isOffline}
          onChange={event => useSwitches.setState({ isOffline: event.target.checked })}
        />
      </label>
      <OutcomeSelect
        label="Billing outcome"
        options={BILLING_OUTCOMES}
        value={switches.billingOutcome}
        onChange={billingOutcome => useSwitches.setState({ billingOutcome })}
      />
      <OutcomeSelect
        label="Location outcome"
        options={LOCATION_OUTCOMES}
        value={switches.locationOutcome}
        onChange={locationOutcome => useSwitches.setState({ locationOutcome })}
      />
    </section>
  );
}

interface OutcomeSelectProps<Outcome> {
  label: string;
  options: readonly Outcome[];
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

function OutcomeSelect<Outcome extends string>(props: OutcomeSelectProps<Outcome>) {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={event => props.onChange(event.target.value as Outcome)}>
        {props.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
