import type * as english from '../en/moderation';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  noResultsTitle: 'Sin resultados',
  queue: {
    filter: 'Tipo de pendiente',
    submissions: 'Expedientes',
    reports: 'Denuncias',
    countedLabel: '{{label}} ({{count}})',
    search: 'Buscar en pendientes',
    emptyTitle: 'Todo al día',
    noSubmissions: 'Aquí aparecen los nuevos expedientes de identidad y licencia, los más antiguos primero.',
    noReports: 'Aquí aparecen las denuncias de inquilinos, las más antiguas primero.',
  },
  professionals: {
    filter: 'Estado',
    search: 'Nombre, licencia o correo',
    emptyTitle: 'Aún no hay nadie',
    emptyMessage: 'Los profesionales aparecen aquí cuando decides sobre su expediente.',
  },
  submission: {
    title: 'Expediente',
    summary: '{{licenceNumber}} · {{licenceRegion}}',
    openFile: 'Abrir {{name}}',
    duplicateLicence: 'Otra cuenta envió el mismo número de licencia.',
    history: 'Otras decisiones',
    approve: 'Aprobar',
    next: 'Siguiente expediente',
    skip: 'Saltar',
    backToQueue: 'Volver a pendientes',
  },
  refusal: {
    reason: 'Motivo',
    reasonHint: 'El profesional lo verá.',
    suggestions: 'Motivos frecuentes',
    reject: { action: 'Rechazar', title: '¿Rechazar este expediente?', confirm: 'Rechazar expediente' },
    revoke: { action: 'Revocar', title: '¿Revocar esta verificación?', confirm: 'Revocar verificación' },
    revokeWarning_zero: 'Sus chats pasarán a ser de solo lectura.',
    revokeWarning_one:
      'Se archivará {{count}} anuncio activo, se rechazarán sus solicitudes y sus chats pasarán a ser de solo lectura.',
    revokeWarning_many:
      'Se archivarán {{count}} de anuncios activos, se rechazarán sus solicitudes y sus chats pasarán a ser de solo lectura.',
    revokeWarning_other:
      'Se archivarán {{count}} anuncios activos, se rechazarán sus solicitudes y sus chats pasarán a ser de solo lectura.',
    commonReasons: {
      unreadable: { label: 'Ilegible', value: 'Un archivo no se puede leer. Envía una imagen más nítida y completa.' },
      selfie: { label: 'Rostro distinto', value: 'Tu selfi no coincide con la foto de tu identificación.' },
      name: { label: 'Nombre distinto', value: 'El nombre de tu licencia no coincide con tu identificación.' },
      expired: { label: 'Vencido', value: 'Tu identificación o tu licencia venció. Envía una vigente.' },
    },
  },
  report: {
    title: 'Denuncia',
    open: 'Denunciar este anuncio',
    subject: '¿Sobre qué es?',
    subjects: { listing: 'El anuncio', professional: 'El arrendador o agente' },
    reason: '¿Qué ocurre?',
    reasons: {
      scam: 'Estafa o fraude',
      inaccurate: 'Datos engañosos',
      unavailable: 'No está disponible',
      discrimination: 'Discriminación',
      harassment: 'Acoso',
      other: 'Otra cosa',
    },
    details: '¿Qué pasó?',
    detailsHint: 'Solo nuestro equipo de verificación ve tu denuncia. El arrendador o agente no sabrá quién la envió.',
    send: 'Enviar denuncia',
    sent: 'Gracias. El equipo de verificación revisará tu denuncia.',
    summary: '{{professionalName}} · {{listingTitle}}',
    origin: {
      listing: '{{reporterName}} denunció el anuncio el {{date}}.',
      professional: '{{reporterName}} denunció al profesional el {{date}}.',
    },
    status: { open: 'Abierta', dismissed: 'Descartada', upheld: 'Aceptada' },
    listing: 'Anuncio',
    verified: 'Profesional verificado',
    unverified: 'Ya no está verificado',
    dismiss: 'Descartar',
    reviewProfessional: 'Revisar profesional',
  },
};

export const errors: SpanishTexts<typeof english.errors> = {
  ALREADY_REPORTED: 'Ya denunciaste esto, y el equipo de verificación lo revisará.',
};
