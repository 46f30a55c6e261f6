/**
 * Returns the entries of `fields` that differ from the values with which a form opened, so that
 * saving the form does not revert what another phone changed in the meantime.
 */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  initialFields: NoInfer<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
