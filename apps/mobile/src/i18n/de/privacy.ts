import type * as english from '../en/privacy';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  export: {
    title: 'Daten exportieren',
    heading: 'Alles in einer ZIP-Datei',
    message:
      'Sie enthält Ihre Angaben, Nachrichten, Verträge, Zahlungen und Dateien. Sie ist nicht verschlüsselt, bewahren Sie sie also sicher auf.',
    submit: 'Exportieren',
  },
  deletion: {
    title: 'Konto löschen',
    warning:
      'Das lässt sich nicht rückgängig machen. Exportieren Sie zuerst Ihre Daten, wenn Sie Verträge oder Belege behalten möchten.',
    erased: {
      title: 'Wird gelöscht',
      message: 'Profil, Tresor, Entwürfe, Fotos und alles, was Sie in Bewerbungen geteilt haben.',
    },
    ended: {
      title: 'Wird beendet',
      message:
        'Offene Bewerbungen, Besichtigungen, Inserate und nicht unterschriebene Verträge. Ein laufendes Mietverhältnis endet nur in dieser App: Der Vertrag selbst gilt weiter.',
    },
    kept: {
      title: 'Bleibt bei der anderen Seite',
      message: 'Unterschriebene Verträge, deren Zahlungen und Ihre gemeinsamen Chats.',
    },
    question: {
      title: 'Konto endgültig löschen?',
      message: 'Das lässt sich nicht rückgängig machen.',
      confirmLabel: 'Mein Konto löschen',
    },
  },
};
