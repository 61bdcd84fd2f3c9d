export type RoutinesRoutes = Record<never, never>;
