import { TextField } from '@callega/mobile/src/components';
import { type ReactElement, useState } from 'react';

import { type CallScript, callScriptSchema } from '../../shared/callScript';
import { SCRIPT_PRESETS } from '../../shared/scriptPresets';
import { ChipsField } from './ChipsField';

const PRESET_OPTIONS = SCRIPT_PRESETS.map(({ label }, index) => ({ value: index, label }));
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'nl', label: 'Dutch' },
] as const;

interface ScriptEditorProps {
  initialScript: CallScript;
  /** Called after each edit that leaves the script valid. */
  onChange(script: CallScript): void;
}

export function ScriptEditor({ initialScript, onChange }: ScriptEditorProps): ReactElement {
  const [script, setScript] = useState(initialScript);

  function editScript(changes: Partial<CallScript> = {}): void {
    const editedScript = { ...script, ...changes };
    setScript(editedScript);
    if (callScriptSchema.safeParse(editedScript).success) onChange(editedScript);
  }

  return (
    <>
      <ChipsField
        label="Conversation"
        options={PRESET_OPTIONS}
        value={SCRIPT_PRESETS.findIndex((preset) => preset.script.text === script.text)}
        onChange={(index) => editScript(SCRIPT_PRESETS[index]?.script)}
      />
      <TextField
        label="Script"
        detail="Lines start with You: or Them:"
        error={callScriptSchema.safeParse(script).error?.issues[0]?.message}
        multiline
        numberOfLines={7}
        value={script.text}
        onChangeText={(text) => editScript({ text })}
      />
      <ChipsField
        label="Script language"
        options={LANGUAGE_OPTIONS}
        value={script.language}
        onChange={(language) => editScript({ language })}
      />
    </>
  );
}
