export type BodyRoutes = {
  BodyLog: undefined;
  BodyEntryForm: { entryId: string } | undefined;
};
