import './panel.css';

import { useRef, useState } from 'react';

import { parseDevOptions } from '../devOptions';
import { ControlPanel } from './ControlPanel';

/** Shows the app beside the control panel. An iframe gives the app a phone-sized window of its own. */
export function DesktopPreview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [parameters, setParameters] = useState(() => new URLSearchParams(window.location.search));
  const [frameUrl] = useState(`?${parameters}&insets`);

  function changeOption(name: string, value: string) {
    const newParameters = new URLSearchParams(parameters);
    if (value === '') newParameters.delete(name);
    else newParameters.set(name, value);
    setParameters(newParameters);
    window.history.replaceState(null, '', `?${newParameters}`);
    frameRef.current?.contentWindow?.window.standIns.applyOptions(parseDevOptions(newParameters));
  }

  function resetStorage() {
    window.localStorage.clear();
    window.location.reload();
  }

  return (
    <div className="preview">
      <div className="preview-phone">
        <iframe ref={frameRef} title="Lampcast" src={frameUrl} />
      </div>
      <ControlPanel
        options={parseDevOptions(parameters)}
        onChange={changeOption}
        onReset={resetStorage}
      />
    </div>
  );
}
