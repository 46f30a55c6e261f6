export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of a few options. */
export interface ChoiceProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}
