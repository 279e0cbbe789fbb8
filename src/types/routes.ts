export type TabParams = { Logs: undefined; Roster: undefined; Schedule: undefined; More: undefined };

export type StackParams = {
  Tabs: { screen: keyof TabParams } | undefined;
  LogEditor: { logId: string; section?: 'details' | 'crew' | 'minerals' | 'issues'; sheet?: 'email' };
  EmployeePicker: { logId: string };
  Outbox: undefined;
  /** `fromSubmit`: a log's Submit met the free limit, and its editor lies beneath. */
  Plans: { fromSubmit?: boolean } | undefined;
  Settings: undefined;
  SignIn: undefined;
};

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
