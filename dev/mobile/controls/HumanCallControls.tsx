import type { ChoiceOption } from '@callega/mobile/src/components';
import type { ReactElement } from 'react';

import type { RemoteBehavior } from '../../shared/callControls';
import { ChipsField } from './ChipsField';
import type { OrganizationControlProps } from './OrganizationControlProps';
import { ScriptEditor } from './ScriptEditor';
import { useCallControls } from './useCallControls';

const BEHAVIOR_OPTIONS: ChoiceOption<RemoteBehavior>[] = [
  { value: 'answers', label: 'Answers' },
  { value: 'noAnswer', label: 'No answer' },
  { value: 'busy', label: 'Busy' },
  { value: 'fails', label: 'Fails' },
  { value: 'hangsUp', label: 'Hangs up' },
  { value: 'silent', label: 'Silent' },
  { value: 'reconnects', label: 'Drops and recovers' },
  { value: 'uploadFails', label: 'Upload fails' },
  { value: 'transcriptionFails', label: 'Transcription fails' },
];

export function HumanCallControls({
  services,
  orgId,
}: OrganizationControlProps): ReactElement | null {
  const [controls, changeControls] = useCallControls(services.devClient, orgId);
  if (controls === undefined) return null;
  return (
    <>
      {/* First, so that the keyboard does not cover the script. */}
      <ScriptEditor
        initialScript={controls.script}
        onChange={(script) => changeControls({ script })}
      />
      <ChipsField
        label="The other side"
        options={BEHAVIOR_OPTIONS}
        value={controls.remoteBehavior}
        onChange={(remoteBehavior) => changeControls({ remoteBehavior })}
      />
    </>
  );
}
