import type * as english from '../en/documents';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  name: 'Nombre',
  category: 'Categoría',
  categories: { id: 'Identificación', income: 'Ingresos', reference: 'Referencia', lease: 'Contrato', other: 'Otros' },
  defaultName: 'Foto',
  summary_one: '{{category}} · {{date}}',
  summary_many: '{{category}} · {{count}} de páginas · {{date}}',
  summary_other: '{{category}} · {{count}} páginas · {{date}}',
  edit: 'Editar documento',
  share: 'Compartir una copia',
  preparingCopy: 'Preparando tu copia…',
  deletion: { title: '¿Eliminar este documento?', message: 'No se puede deshacer.', confirmLabel: 'Eliminar' },
  sources: {
    camera: 'Tomar una foto',
    library: 'Elegir de tus fotos',
    files: 'Elegir un archivo',
    recovered: 'Usar la foto de antes del reinicio de la app',
  },
  permissionDenied:
    'La app no tiene permiso para usar la cámara o las fotos. Actívalo en los ajustes del teléfono o elige un archivo.',
  upload: {
    progress: 'Subiendo {{name}}',
    cancel: 'Cancelar la subida de {{name}}',
    password: 'Contraseña del PDF',
    passwordHint: 'Se usa una vez y no se guarda.',
    openPdf: 'Abrir PDF',
  },
  picker: {
    categoryHint: 'El que elijas se guardará en {{category}}.',
    fromVault: 'De tu Bóveda',
  },
  vault: {
    title: 'Bóveda',
    add: 'Añadir documento',
    all: 'Todos',
    filter: 'Filtrar por categoría',
    formats: 'PDF, JPEG, PNG o HEIC, hasta 15 MB cada uno.',
    emptyTitle: 'Aún no hay documentos',
    emptyMessages: {
      all: 'Añade un documento una vez y úsalo cuando lo necesites. Nadie lo ve hasta que lo compartes.',
      id: 'Añade tu pasaporte, documento de identidad o permiso de residencia.',
      income: 'Añade recibos de sueldo recientes, un extracto bancario, una constancia de beca o una carta de aval.',
      reference: 'Añade una carta de un arrendador o empleador.',
      lease: 'Guarda aquí tu contrato actual y los anteriores.',
      other: 'Añade cualquier otra cosa, como un informe de crédito o una póliza de seguro.',
    },
  },
  lock: {
    title: 'Tu Bóveda está bloqueada',
    message: 'Al desbloquearla queda abierta 5 minutos.',
    prompt: 'Desbloquea tu Bóveda',
    unlock: 'Desbloquear',
    password: 'Contraseña de la app',
    wrongPassword: 'La contraseña no es correcta.',
    noPassword: 'Este teléfono no tiene rostro ni huella configurados, así que tu Bóveda necesita una contraseña.',
    forgotPassword: '¿Olvidaste tu contraseña?',
    setPassword: 'Crear contraseña',
  },
  viewer: {
    position: 'Página {{position}} de {{pageCount}}',
    previous: 'Página anterior',
    next: 'Página siguiente',
    sharedNotice: 'Esta copia lleva tu nombre. Quien la compartió puede ver que la abriste.',
  },
  access: {
    title: 'Quién tiene acceso',
    shared: 'Compartido',
    onlyYou: 'Solo tú',
    count_one: 'Compartido con {{count}} destinatario',
    count_many: 'Compartido con {{count}} de destinatarios',
    count_other: 'Compartido con {{count}} destinatarios',
    verifiers: 'Equipo de verificación',
    reasons: {
      application: 'Para tu solicitud de {{listingTitle}}, desde el {{date}}',
      verification: 'Para comprobar tu identidad y licencia, desde el {{date}}',
    },
    notOpened: 'Aún sin abrir',
    opened: 'Abierto: {{time}}',
    openedEarlier_one: 'Antes se abrió {{count}} vez más',
    openedEarlier_many: 'Antes se abrió {{count}} de veces más',
    openedEarlier_other: 'Antes se abrió {{count}} veces más',
    explanations: {
      none: 'Nadie más puede abrir este documento.',
      application:
        'Ven páginas marcadas con su nombre, nunca tu original. El acceso termina si retiras la solicitud o la rechazan.',
      verification:
        'El equipo de verificación ve páginas con marca de agua mientras tu verificación esté pendiente o aprobada.',
    },
    copies: 'Una copia enviada en un mensaje o como comprobante se queda con su destinatario.',
  },
};

export const errors: SpanishTexts<typeof english.errors> = {
  DOCUMENT_IN_USE:
    'No puedes eliminar este documento mientras sea parte de una solicitud, un contrato, un acta o tu verificación. Al retirar una solicitud se liberan sus documentos.',
  FILE_DAMAGED: 'Este archivo está dañado o incompleto y no se puede abrir.',
  FILE_NOT_ALLOWED: 'Tipo o tamaño de archivo no permitido',
  IMAGE_TOO_LARGE: 'Esta imagen supera los 110 megapíxeles.',
  PDF_PASSWORD_INVALID: 'Esa contraseña no abre este PDF.',
  PDF_PASSWORD_REQUIRED: 'Este PDF necesita una contraseña.',
  PDF_TOO_LONG: 'Este PDF tiene más de 500 páginas.',
  STORAGE_FULL: 'Tu Bóveda llegó al límite de 2 GB. Elimina un documento para liberar espacio.',
  UPLOAD_ALREADY_RECEIVED: 'Este archivo ya se subió.',
  UPLOAD_LIMIT_REACHED: 'Tienes 50 subidas sin terminar. Inténtalo mañana.',
  URL_EXPIRED: 'Tardó demasiado. Inténtalo de nuevo.',
};
