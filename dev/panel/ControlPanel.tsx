import { z } from 'zod';

import { type DevOptions, devOptionsSchema } from '../devOptions';

type OptionName = keyof DevOptions;

const SECTIONS: Record<string, Partial<Record<OptionName, string>>> = {
  Home: {
    home: 'Sample home',
    size: 'Generated accessories',
    seed: 'Generator seed',
    access: 'Home access',
    load: 'Loading',
    hub: 'Home hub',
    guest: 'Not an administrator',
  },
  Accessories: {
    unreachable: 'Fairy lights unreachable',
    jammed: 'Back door jammed',
    slow: 'Slow: writes take 12 s',
  },
  Phone: {
    now: 'Clock',
    timeZone: 'Time zone',
    clock: 'Hour format',
    unit: 'Temperature unit',
    locationDenied: 'Location access denied',
  },
  iCloud: { offline: 'Offline', iCloudFull: 'Full', account: 'Account' },
};

type Props = { options: DevOptions; onChange(name: OptionName, value: string): void };

function OptionControl({ name, options, onChange }: Props & { name: OptionName }) {
  const value = options[name];
  const schema = devOptionsSchema.shape[name].unwrap();
  if (typeof value === 'boolean') {
    return (
      <input type="checkbox" checked={value} onChange={() => onChange(name, value ? '' : 'true')} />
    );
  }
  if (schema instanceof z.ZodEnum) {
    return (
      <select value={value} onChange={({ target }) => onChange(name, target.value)}>
        {schema.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    );
  }
  return (
    <input
      type={typeof value === 'number' ? 'number' : 'datetime-local'}
      min={1}
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(name, target.value)}
    />
  );
}

export function ControlPanel({ onReset, ...props }: Props & { onReset(): void }) {
  return (
    <aside className="preview-panel">
      {Object.entries(SECTIONS).map(([title, labels]) => (
        <section key={title}>
          <h2>{title}</h2>
          {Object.entries(labels).map(([name, label]) => (
            <label key={name}>
              {label}
              <OptionControl name={name as OptionName} {...props} />
            </label>
          ))}
        </section>
      ))}
      <button onClick={onReset}>Erase stored data and relaunch</button>
    </aside>
  );
}
