import type * as english from '../en/verifications';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  title: 'Verificación',
  steps: {
    identity: {
      heading: 'Muéstranos quién eres',
      message: 'Los inquilinos solo tratan con personas cuya identidad y licencia comprobamos.',
    },
    licence: {
      heading: 'Añade tu licencia',
      message: 'Tras la aprobación podrás publicar anuncios y enviar mensajes.',
    },
  },
  privacyHint: 'Solo nuestro equipo de verificación ve estos archivos.',
  resubmitHint: 'Tus datos siguen aquí. Cambia lo necesario y envíalos de nuevo.',

  fields: {
    legalName: 'Nombre legal',
    idDocFileId: 'Identificación',
    selfieFileId: 'Selfi',
    licenceNumber: 'Número de licencia',
    licenceRegion: 'Región de la licencia',
    licenceFileId: 'Licencia',
  },
  hints: {
    legalName: 'Como aparece en tu identificación. Los inquilinos verán este nombre.',
    idDocFileId: 'Pasaporte o documento de identidad, con las cuatro esquinas visibles',
    selfieFileId: 'Mira a la cámara con buena luz',
    licenceRegion: 'El estado, la provincia o la ciudad que la emitió.',
    licenceFileId: 'Un PDF o una foto nítida',
  },
  fileAdded: 'Añadido. Toca para cambiarlo.',
  submit: 'Enviar a revisión',
  submittedOn: 'Enviada',
  reviewedOn: 'Revisada',
  openListings: 'Ir a tus anuncios',
  status: { pending: 'Pendiente', approved: 'Aprobada', rejected: 'Rechazada', revoked: 'Revocada' },
  summary: {
    pending: {
      title: 'Verificación pendiente',
      message: 'Te avisaremos en cuanto esté revisada. Mientras tanto puedes preparar borradores de anuncios.',
    },
    approved: { title: 'Verificación aprobada', message: 'Puedes publicar anuncios y escribir a inquilinos.' },
  },
  banner: {
    missing: {
      message: 'Verifica tu identidad y licencia para publicar anuncios y escribir a inquilinos.',
      action: 'Verificarme',
    },
    pending: {
      message: 'Estamos revisando tu identidad y licencia. Mientras tanto puedes preparar borradores.',
      action: 'Ver estado',
    },
    rejected: { message: 'Tu verificación no fue aprobada.', action: 'Ver motivo y reenviar' },
    revoked: {
      message: 'Tu verificación fue revocada. Tus anuncios están archivados y tus chats son de solo lectura.',
      action: 'Ver motivo y reenviar',
    },
  },
};

export const errors: SpanishTexts<typeof english.errors> = {
  VERIFICATION_REQUIRED: 'Verificación pendiente. Podrás hacerlo cuando se aprueben tu identidad y tu licencia.',
};
