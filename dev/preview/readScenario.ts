/** Reads the query parameter `name`. The first of `scenarios` is the default. */
export function readScenario<Scenario extends string>(
  name: string,
  scenarios: readonly [Scenario, ...Scenario[]],
): Scenario {
  const value = new URLSearchParams(window.location.search).get(name) ?? scenarios[0];
  const scenario = scenarios.find((candidate) => candidate === value);
  if (scenario === undefined) {
    throw new Error(`Query parameter ${name} is "${value}"; expected ${scenarios.join(', ')}.`);
  }
  return scenario;
}
