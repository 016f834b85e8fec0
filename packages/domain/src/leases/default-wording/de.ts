import type { LeaseWording } from './lease-wording.ts';

export const germanWording: LeaseWording = {
  locale: 'de',
  fixedTerm: {
    term: 'Das Mietverhältnis beginnt am {{startDate}}, sein letzter Tag ist der {{endDate}}.',
    rentChange: 'Die Miete bleibt während der Mietzeit unverändert.',
  },
  openEnded: {
    term: 'Das Mietverhältnis beginnt am {{startDate}} und ist unbefristet. Es läuft, bis eine Partei es mit der gesetzlichen Frist und aus den gesetzlich verlangten Gründen schriftlich kündigt.',
    rentChange: 'Die Miete ändert sich nur durch eine unterschriebene Vereinbarung oder wie es das Gesetz vorsieht.',
  },
  firstLease: {
    start:
      'Der Vermieter übergibt die Wohnung und ihre Schlüssel zum Mietbeginn geräumt, sauber und bewohnbar. Für Tage, um die der Vermieter die Übergabe verzögert, ist keine Miete geschuldet.',
    deposit: 'Die Kaution beträgt {{deposit}} und ist zum Mietbeginn fällig.',
  },
  renewal: {
    start:
      'Dieser Vertrag verlängert den bisherigen Mietvertrag der Parteien über die Wohnung und ersetzt ihn ab dem Mietbeginn. Beträge, die aus dem bisherigen Vertrag geschuldet sind, bleiben geschuldet.',
    deposit: 'Die Kaution von {{deposit}} aus dem bisherigen Vertrag wird übernommen und ist nicht erneut fällig.',
  },
  composeText: (clauses) => `WOHNRAUMMIETVERTRAG

1. PARTEIEN
Dieser Vertrag wird geschlossen zwischen {{landlordName}} (Vermieter) und {{renterName}} (Mietpartei). Der Vermieter ist Eigentümer der Wohnung oder berechtigt, sie für den Eigentümer zu vermieten.

2. DIE WOHNUNG
Der Vermieter vermietet der Mietpartei den Wohnraum mit der Anschrift {{address}} (Wohnung), mit seinen Einbauten und den beim Einzug übergebenen Möbeln.

3. MIETZEIT
${clauses.term} ${clauses.start}

4. MIETE
Die Miete beträgt {{rent}} pro Monat und ist am {{dueDay}}. jedes Monats fällig. Alle Beträge lauten auf {{currency}}. Ein Teil eines Mietzeitraums wird tageweise berechnet. Eine Zahlung, deren Fälligkeitstag vor dem Mietbeginn liegt, ist zum Mietbeginn fällig; liegt er nach dem letzten Tag, ist sie am letzten Tag fällig. Der Vermieter teilt der Mietpartei schriftlich mit, wohin zu zahlen ist, und erfasst jede erhaltene Zahlung. ${clauses.rentChange}

5. NEBENKOSTEN UND VERSORGUNG
Monatliche Nebenkosten, mit der Miete fällig und wie sie anteilig berechnet: {{monthlyFees}}
Einmalige Nebenkosten, zum Mietbeginn fällig: {{oneTimeFees}}
Die Mietpartei zahlt die in der Wohnung genutzten Versorgungs- und Dienstleistungen, soweit die obigen Nebenkosten oder die Zusatzvereinbarungen sie nicht abdecken. Der Vermieter zahlt die Steuern und Versicherungen, die den Eigentümer treffen.

6. KAUTION
${clauses.deposit} Der Vermieter verwahrt sie, wie es das Gesetz verlangt, und darf nur offene Beträge und die Kosten von Schäden abziehen, die über normale Abnutzung hinausgehen. Den Rest zahlt er mit einer Aufstellung der Abzüge innerhalb von 30 Tagen nach dem Auszug zurück, oder früher, wenn das Gesetz es verlangt.

7. NUTZUNG UND PERSONEN
Die Wohnung dient privaten Wohnzwecken. Zahl der Personen: {{occupants}}. Die Mietpartei hält die Hausordnung ein, stört die Nachbarschaft nicht und darf ohne schriftliche Zustimmung des Vermieters weder untervermieten noch den Vertrag übertragen.

8. HAUSTIERE
Haustiere, die die Mietpartei in der Bewerbung angegeben hat, sind erlaubt, sofern die Zusatzvereinbarungen nichts anderes bestimmen. Jedes andere Haustier bedarf der schriftlichen Zustimmung des Vermieters. Für ein Assistenztier ist keine nötig.

9. PFLEGE UND REPARATUREN
Der Vermieter hält Bausubstanz, Wasser, Heizung, Strom und mitvermietete Geräte sicher und funktionsfähig und repariert in angemessener Zeit. Die Mietpartei hält die Wohnung sauber, meldet Mängel unverzüglich und zahlt für Schäden über die normale Abnutzung hinaus, die sie, Mitbewohnende oder Gäste verursachen. Umbauten bedürfen der schriftlichen Zustimmung des Vermieters.

10. PRIVATSPHÄRE UND ZUTRITT
Die Mietpartei darf ungestört in der Wohnung leben. Der Vermieter darf die Wohnung für Reparaturen, Prüfungen oder Besichtigungen zu angemessener Uhrzeit betreten, wenn er dies mindestens 24 Stunden vorher schriftlich ankündigt, ohne Ankündigung nur im Notfall.

11. ENDE DES MIETVERHÄLTNISSES
Die Parteien können den Vertrag durch schriftliche Vereinbarung verlängern oder vorzeitig beenden. Jede Partei kann ihn wegen einer schweren Pflichtverletzung kündigen, die die andere nach schriftlicher Abmahnung nicht behoben hat; dabei gelten die gesetzlichen Fristen und Verfahren. Am Ende gibt die Mietpartei alle Schlüssel zurück und hinterlässt die Wohnung geräumt und, bis auf normale Abnutzung, im Zustand des Einzugs.

12. MITTEILUNGEN
Eine Nachricht in Rental Companion gilt als schriftliche Mitteilung, soweit das Gesetz keine andere Form verlangt.

13. ANWENDBARES RECHT
Für diesen Vertrag gilt das Recht des Ortes, an dem die Wohnung liegt. Rechte, auf die eine Partei danach nicht verzichten kann, bleiben unberührt. Ist eine Bestimmung unwirksam, gelten die übrigen weiter.

14. ZUSATZVEREINBARUNGEN
{{additionalTerms}}

15. GESAMTE VEREINBARUNG UND UNTERSCHRIFTEN
Dies ist die gesamte Vereinbarung; eine Änderung bedarf der Unterschrift beider Parteien. Die Parteien unterschreiben elektronisch und wollen daran gebunden sein wie an eine handschriftliche Unterschrift. Der Vertrag wird wirksam, sobald beide unterschrieben haben.`,
};
