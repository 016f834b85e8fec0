type TermClauses = Record<'term' | 'rentChange', string>;
type StartClauses = Record<'start' | 'deposit', string>;

/** The default lease in one language. Every clause consists of whole sentences. */
export interface LeaseWording {
  locale: string;
  fixedTerm: TermClauses;
  openEnded: TermClauses;
  firstLease: StartClauses;
  renewal: StartClauses;
  composeText(clauses: TermClauses & StartClauses): string;
}
