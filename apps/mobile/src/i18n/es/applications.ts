import type * as english from '../en/applications';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  apply: 'Solicitar',
  view: 'Ver solicitud',
  moveIn: 'Fecha de entrada',
  snapshot: 'Perfil enviado',
  listingClosed: 'Esta vivienda ya no está disponible.',
  documents: { title: 'Documentos', id: 'Identificación', income: 'Comprobante de ingresos' },
  status: {
    draft: 'Borrador',
    submitted: 'Enviada',
    shortlisted: 'Finalista',
    offered: 'Con oferta',
    leased: 'Firmada',
    declined: 'Rechazada',
    withdrawn: 'Retirada',
  },
  explanation: {
    draft: 'Solo tú puedes verla hasta que la envíes.',
    submitted: 'El arrendador ya tiene tu solicitud. Te avisaremos cuando haya novedades.',
    shortlisted: 'Estás entre los finalistas.',
    offered: 'Te ofrecieron esta vivienda.',
    leased: 'El contrato está firmado. Este es tu nuevo hogar.',
    declined: 'Esta vez no eligieron tu solicitud.',
    withdrawn: 'Retiraste esta solicitud.',
  },
  timeline: {
    title: 'Progreso',
    sent: 'Enviada',
    viewed: 'Vista',
    shortlisted: 'Entre los finalistas',
    decided: 'Decisión',
    offered: 'Contrato ofrecido',
    leased: 'Contrato firmado',
    declined: 'Solicitud rechazada',
    withdrawn: 'Solicitud retirada',
    pending: 'Aún no',
  },
  empty: {
    title: 'Aún no hay solicitudes',
    message: 'Solicita una vivienda que te guste y sigue aquí el progreso.',
    action: 'Ver viviendas para ti',
  },
  readiness: {
    title: 'Antes de solicitar',
    message:
      'Necesitas el {{percentage}} % de tu perfil, una identificación y un comprobante de ingresos. Solo lo haces una vez.',
    fields: 'Falta en tu perfil',
    documents: 'Documentos que faltan',
  },
  form: {
    title: 'Tu solicitud',
    sharing: '{{name}} verá estos datos y documentos, hasta que retires la solicitud o sea rechazada.',
    attach: {
      id: 'Adjuntar identificación',
      income: 'Adjuntar comprobante de ingresos',
      other: 'Adjuntar otro documento',
    },
    detach: 'Quitar {{name}}',
    missing: 'Aún falta: {{list}}',
    unlockFirst: 'Desbloquea tu Bóveda para adjuntar tus documentos.',
    saveDraft: 'Guardar para después',
    submit: 'Enviar',
  },
  withdraw: {
    title: '¿Retirar tu solicitud?',
    message:
      'El arrendador dejará de ver tus datos y documentos, y se anulará cualquier contrato que te haya ofrecido.',
    confirmLabel: 'Retirar solicitud',
  },
  review: {
    title: 'Solicitante',
    income: 'Ingresos',
    incomeMultiple: '{{multiple}}× la renta',
    moveInFrom: 'Desde el {{date}}',
    shortlist: 'Finalista',
    offer: 'Ofrecer',
    accessEnded: 'Esta solicitud está cerrada, así que sus datos y documentos ya no se comparten contigo.',
  },
  decline: {
    action: 'Rechazar',
    several: 'Rechazar varias',
    selected: 'Rechazar ({{count}})',
    title_one: '¿Rechazar esta solicitud?',
    title_many: '¿Rechazar {{count}} de solicitudes?',
    title_other: '¿Rechazar {{count}} solicitudes?',
    message:
      'Enviaremos un aviso, se anulará cualquier contrato ofrecido y perderás el acceso a sus datos y documentos.',
  },
  note: { title: 'Nota privada', add: 'Añadir nota privada', label: 'Nota', hint: 'Solo tú puedes verla.' },
  list: {
    title: 'Solicitantes',
    closedTitle: 'Solicitudes cerradas',
    newTitle: 'Solicitudes nuevas',
    open: 'Comparar solicitantes ({{count}})',
    closed: 'Solicitudes cerradas ({{count}})',
    allNew: 'Todas las nuevas ({{count}})',
    sortLabel: 'Ordenar por',
    sort: { submittedAt: 'Recientes', comparableIncome: 'Ingresos', moveIn: 'Entrada' },
    emptyTitle: 'Nadie está esperando',
    emptyMessage: 'Te avisaremos en cuanto llegue una solicitud.',
  },
};

export const errors: SpanishTexts<typeof english.errors> = {
  DOCUMENTS_MISSING: 'Adjunta una identificación y un comprobante de ingresos.',
  LISTING_UNAVAILABLE: 'Esta vivienda ya no acepta solicitudes.',
  PROFILE_INCOMPLETE: 'Completa tu perfil antes de enviar una solicitud.',
};
