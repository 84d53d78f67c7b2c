import { createTestServices } from "@/test/testServices";

/** Entries `1000` to `999 + entryCount`. Each pair shares its time, and the first has a design. */
async function createServicesWithEntries(entryCount) {
  const services = createTestServices();
  await services.repository.write(async ({ diary }) => {
    for (let index = 0; index < entryCount; index++) {
      const createdAt = new Date(Math.floor(index / 2)).toISOString();
      const designId = index % 2 === 0 ? "linked" : null;
      const photos = { beforeUri: "a.jpg", afterUri: "b.jpg" };
      await diary.saveEntry({
        id: String(1000 + index),
        ...photos,
        note: "",
        designId,
        createdAt,
        updatedAt: createdAt,
      });
    }
  });
  return services;
}

function listEntries({ repository }, request) {
  return repository.read(({ diary }) => diary.listEntries(request));
}

test("pages newest first through entries with equal times", async () => {
  const services = await createServicesWithEntries(6);
  const firstPage = await listEntries(services, { limit: 3 });
  const secondPage = await listEntries(services, { limit: 3, cursor: firstPage[2] });
  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual([
    "1005",
    "1004",
    "1003",
    "1002",
    "1001",
    "1000",
  ]);
});

test("lists only the entries of the given design", async () => {
  const entries = await listEntries(await createServicesWithEntries(4), {
    limit: 9,
    designId: "linked",
  });
  expect(entries.map(({ id }) => id)).toEqual(["1002", "1000"]);
});

test.each([
  {},
  { designId: "linked" },
  { cursor: { createdAt: "1970", id: "1" } },
  { designId: "linked", cursor: { createdAt: "1970", id: "1" } },
])("reads a page from an index, without sorting, for %j", async (request) => {
  const services = await createServicesWithEntries(2);
  const getAllAsync = jest.spyOn(services.database, "getAllAsync");
  await listEntries(services, { limit: 24, ...request });

  const [sql, parameters] = getAllAsync.mock.lastCall;
  const plan = services.database.sqlite.all(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  expect(plan.map(({ detail }) => detail)).toEqual([expect.stringContaining("USING INDEX")]);
});
