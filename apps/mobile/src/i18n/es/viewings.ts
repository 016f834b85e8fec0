import type * as english from '../en/viewings';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  title: 'Visitas',
  upcoming: 'Próximas visitas',
  noneUpcoming: 'No hay visitas reservadas',
  noneUpcomingHint: 'Abre un anuncio y ofrece algunos horarios. Las reservas aparecen aquí.',
  openListings: 'Ver tus anuncios',
  seeAll: 'Ver todas las visitas',
  inPerson: 'En persona',
  video: 'Videollamada',
  atProperty: '{{time}}, hora de la vivienda',
  yourTime: '{{time}}, tu hora',
  booking: {
    title: 'Reservar visita',
    videoTime: '{{time}} por video',
    hint: 'El arrendador verá tu nombre. Ambas partes recibirán un archivo de calendario por correo.',
    submit: 'Reservar este horario',
    emptyTitle: 'No hay horarios por ahora',
    emptyMessage: 'Pide al arrendador un horario que te convenga.',
    ask: 'Enviar mensaje',
  },
  detail: {
    title: 'Tu visita',
    booked: 'Reservada',
    cancelled: 'Cancelada',
    join: 'Unirse a la videollamada',
    move: 'Elegir otro horario',
    cancel: { title: '¿Cancelar esta visita?', message: 'Avisaremos al arrendador.', confirmLabel: 'Cancelar visita' },
  },
  slots: {
    add: 'Ofrecer horario',
    submit: 'Añadir este horario',
    emptyTitle: 'Aún no hay horarios',
    emptyMessage: 'Ofrece algunos horarios y los inquilinos los reservan sin idas y vueltas.',
    booked: 'Reservas: {{bookedCount}} de {{capacity}}',
    date: 'Fecha',
    time: 'Hora',
    timeHint: 'Hora local de {{city}}',
    duration: 'Duración',
    minutes: '{{minuteCount}} min',
    capacity: 'Plazas',
    videoUrl: 'Enlace de videollamada',
    videoUrlHint: 'Déjalo vacío si la visita es en persona. Los inquilinos ven el enlace al reservar.',
    videoUrlInvalid: 'Escribe un enlace que empiece por https://',
    cancelLabel: 'Cancelar {{time}}',
    cancel: {
      title: '¿Cancelar este horario?',
      message: 'Avisaremos a quienes lo reservaron.',
      confirmLabel: 'Cancelar horario',
    },
  },
};

export const errors: SpanishTexts<typeof english.errors> = {
  SLOT_NOT_IN_FUTURE: 'Elige un horario futuro.',
  SLOT_TIME_SKIPPED: 'Esa hora no existe por el cambio de horario.',
  SLOT_UNAVAILABLE: 'Ese horario ya no está disponible. Elige otro.',
};
