import type * as english from '../en/conversations';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  list: {
    emptyTitle: 'Aún no hay mensajes',
    emptyMessage: {
      renter:
        'Pregunta por cualquier vivienda que te guste. Todo queda en un chat, desde la primera pregunta hasta tu salida.',
      professional: 'Cuando alguien pregunte por un anuncio o envíe una solicitud, el chat empezará aquí.',
    },
    emptyAction: { renter: 'Ver viviendas para ti', professional: 'Ver tus anuncios' },
    filter: 'Mostrar',
    filters: { all: 'Todos', unread: 'Sin leer', issues: 'Problemas' },
    noResults: 'Nada pendiente aquí',
    recent: 'Mensajes recientes',
    seeAll: 'Ver todos los mensajes',
    ownPreview: 'Tú: {{text}}',
    unreadCount: '{{count}} sin leer',
  },
  thread: {
    startTitle: 'Pregunta por esta vivienda',
    startMessage: 'Guarda documentos y acuerdos en este chat para que ambas partes tengan constancia.',
    readOnly: {
      account_deleted: 'La otra persona eliminó su cuenta. Aún puedes leer este chat.',
      owner_unverified: 'Este profesional ya no está verificado, así que el chat es de solo lectura.',
      self_unverified: 'Este chat es de solo lectura hasta que se apruebe tu verificación.',
    },
  },
  messageTo: 'Escribir a {{name}}',
  composer: { label: 'Mensaje', send: 'Enviar', attach: 'Adjuntar foto o documento' },
  attachment: {
    title: 'Adjunto',
    openPhoto: 'Ver foto',
    openDocument: 'Ver documento',
    remove: 'Quitar {{name}}',
    deleted: 'Adjunto eliminado de tu Bóveda',
  },
  status: { waiting: 'pendiente de envío', refused: 'No enviado', sent: 'Enviado', read: 'Leído' },
  deleteUnsent: { title: '¿Eliminar este mensaje?', message: 'No se envió.', confirmLabel: 'Eliminar' },
  signOutWarning_one: 'Hay {{count}} mensaje sin enviar. Se eliminará al cerrar sesión.',
  signOutWarning_many: 'Hay {{count}} de mensajes sin enviar. Se eliminarán al cerrar sesión.',
  signOutWarning_other: 'Hay {{count}} mensajes sin enviar. Se eliminarán al cerrar sesión.',
  today: 'Hoy',
  yesterday: 'Ayer',
  events: {
    application_submitted: 'Solicitud enviada',
    application_shortlisted: 'Solicitud finalista',
    application_declined: 'Solicitud rechazada',
    application_withdrawn: 'Solicitud retirada',
    lease_sent: 'Contrato ofrecido',
    lease_signed_by_renter: 'Contrato firmado por el inquilino',
    lease_fully_signed: 'Contrato firmado por ambas partes',
    lease_voided: 'Contrato anulado',
    move_out_requested: 'Petición de salida',
    move_out_request_closed: 'Petición de salida cerrada',
    move_out_recorded: 'Fecha de salida fijada',
    move_out_cancelled: 'Salida cancelada',
    issue_resolved: 'Problema resuelto',
    issue_reopened: 'Problema reabierto',
  },
  issues: {
    open: 'Problemas abiertos',
    seeAll: 'Ver todos los problemas',
    status: { open: 'Sin resolver', urgent: 'Urgente', resolved: 'Resuelto' },
    resolve: 'Resolver',
    reopen: 'Reabrir',
    report: 'Avisar de un problema',
    title: '¿Qué ocurre?',
    titlePlaceholder: 'Por ejemplo, sin agua caliente',
    description: 'Detalles',
    descriptionPlaceholder: 'Dónde es, desde cuándo y cuándo puede ir alguien',
    addPhotos: 'Añadir fotos',
    urgent: 'Es urgente',
    urgentHint: 'Si alguien está en peligro, llama primero a emergencias.',
    submit: 'Enviar aviso',
  },
};

export const errors: SpanishTexts<typeof english.errors> = {
  MESSAGE_LIMIT_REACHED: 'Puedes enviar 120 mensajes por minuto. Espera un momento e inténtalo de nuevo.',
  THREAD_READ_ONLY: 'Este chat es de solo lectura.',
};
