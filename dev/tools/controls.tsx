import {
  useEffect,
  useReducer,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Subscribe } from '../../src/services/subscription';
import { previewSettings } from '../environment';
import type { PreviewValues } from '../previewSettings';

export function usePreviewValues(): PreviewValues {
  return useSyncExternalStore(previewSettings.subscribe, previewSettings.getValues);
}

/** Renders the calling component again on each notification. */
export function useRenderOn(subscribe: Subscribe): void {
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => subscribe(requestRender), [subscribe]);
}

export function Panel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Buttons({ actions }: { actions: Record<string, () => unknown> }): ReactElement {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} type="button" onClick={action}>
          {label}
        </button>
      ))}
    </div>
  );
}

interface SettingSelectProps<Name extends keyof PreviewValues> {
  label: string;
  name: Name;
  options: Record<string, PreviewValues[Name]>;
  onChange?: () => void;
}

export function SettingSelect<Name extends keyof PreviewValues>({
  label,
  name,
  options,
  onChange,
}: SettingSelectProps<Name>): ReactElement {
  const value = usePreviewValues()[name];
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={optionLabels.find((optionLabel) => options[optionLabel] === value)}
        onChange={(event) => {
          previewSettings.update({ [name]: options[event.target.value] });
          onChange?.();
        }}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}
