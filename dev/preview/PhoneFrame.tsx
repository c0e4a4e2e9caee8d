import type { CSSProperties, ReactElement } from 'react';
import { LIGHT_PALETTE } from '@/src/shared/theme/palette';
import { FAULTS, SCENARIOS, type PreviewOptions } from './previewOptions';

interface OptionLinksProps {
  name: keyof PreviewOptions;
  values: readonly string[];
}

function OptionLinks({ name, values }: OptionLinksProps): ReactElement {
  const currentValue = new URLSearchParams(location.search).get(name);
  return (
    <section>
      <h2 style={styles.optionName}>{name}</h2>
      {[null, ...values].map((value) => {
        const parameters = new URLSearchParams(location.search);
        if (value === null) parameters.delete(name);
        else parameters.set(name, value);
        const style = value === currentValue ? { ...styles.link, ...styles.currentLink } : styles.link;
        return (
          <a key={value} href={`?${parameters.toString()}`} style={style}>
            {value ?? 'default'}
          </a>
        );
      })}
    </section>
  );
}

async function resetPreviewData(): Promise<void> {
  for (const { name } of await indexedDB.databases()) if (name) indexedDB.deleteDatabase(name);
  location.reload();
}

/** Shows the app in a phone-sized iframe, beside links to the preview's options. */
export function PhoneFrame(): ReactElement {
  return (
    <main style={styles.page}>
      <iframe title="Tenmoon" src={location.href} style={styles.phone} />
      <nav style={styles.options}>
        <h1>Tenmoon preview</h1>
        <OptionLinks name="scenario" values={SCENARIOS} />
        <OptionLinks
          name="today"
          values={['2024-12-28', '2025-01-10', '2025-05-01', '2025-10-10', '2025-10-15']}
        />
        <OptionLinks name="fault" values={FAULTS} />
        <OptionLinks name="fontScale" values={['1.3', '2']} />
        <p>
          <button onClick={() => void resetPreviewData()}>Reset preview data</button>
        </p>
      </nav>
    </main>
  );
}

const { accent, onAccent, surface, surfaceTint, textPrimary } = LIGHT_PALETTE;

const styles = {
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    background: surfaceTint,
    color: textPrimary,
    font: '14px system-ui',
  },
  phone: { flex: 'none', width: 390, height: 'min(844px, 94vh)', border: '8px solid', borderRadius: 40 },
  options: { maxWidth: 320 },
  optionName: { margin: '20px 0 6px', fontSize: 14 },
  link: {
    display: 'inline-block',
    margin: '0 6px 6px 0',
    padding: '6px 12px',
    borderRadius: 16,
    background: surface,
    color: textPrimary,
    textDecoration: 'none',
  },
  currentLink: { background: accent, color: onAccent },
} satisfies Record<string, CSSProperties>;
