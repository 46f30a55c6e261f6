interface Resource {
  stop(): Promise<unknown>;
}

export type ResourceGroup = ReturnType<typeof createResourceGroup>;

export function createResourceGroup() {
  const resources: Resource[] = [];

  function add<Added extends Resource>(resource: Added) {
    resources.push(resource);
    return resource;
  }

  /** Stops the resources in reverse order. */
  async function stop() {
    for (const resource of resources.toReversed()) await resource.stop();
  }

  return { add, stop };
}

export async function useResourceGroup(operation: (resources: ResourceGroup) => Promise<void>) {
  const resources = createResourceGroup();
  await operation(resources).finally(resources.stop);
}
