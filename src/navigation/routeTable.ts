interface RouteDefinition {
  /** The link's path, after `arzi://`. */
  path: string;
  slidesUp?: boolean;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;

export function getRouteNames<Name extends string>(routes: Record<Name, RouteDefinition>): Name[] {
  return Object.keys(routes) as Name[];
}
