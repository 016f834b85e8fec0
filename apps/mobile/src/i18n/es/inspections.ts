import { MAX_PHOTO_COUNT_PER_PARTY, MAX_ROOM_COUNT } from '@rental/domain/inspections';
import type * as english from '../en/inspections';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  title: 'Actas de estado',
  kinds: { move_in: 'Acta de entrada', move_out: 'Acta de salida' },
  roomCount_one: '{{count}} espacio',
  roomCount_many: '{{count}} de espacios',
  roomCount_other: '{{count}} espacios',
  notStarted: 'Sin empezar',
  defaultRooms: { hall: 'Pasillo', livingRoom: 'Sala', kitchen: 'Cocina', bedroom: 'Dormitorio', bathroom: 'Baño' },
  conditions: { good: 'Bien', worn: 'Con desgaste', damaged: 'Con daños', unchecked: 'Sin revisar' },
  start: {
    write: { title: 'Recorres cada espacio', subtitle: 'Anota su estado y toma fotos.' },
    remark: {
      title: 'La otra parte añade comentarios',
      subtitle: 'Ninguna parte puede cambiar los textos ni las fotos de la otra.',
    },
    confirm: {
      title: 'Ambas partes confirman',
      subtitle: 'El acta queda cerrada y se guarda en PDF en las dos Bóvedas.',
    },
    action: 'Empezar el acta',
  },
  stages: {
    writing: {
      label: 'En curso',
      message: 'Revisa cada espacio y quita los que no existan. Luego confirma, y pediremos a {{name}} que la revise.',
    },
    reviewing: {
      label: 'En curso',
      message: '{{name}} escribe esta acta y aún no confirmó esta versión. Puedes añadir comentarios y fotos.',
    },
    to_confirm: {
      label: 'Lista para confirmar',
      message: '{{name}} ya confirmó. Si cambias o añades algo, tendrá que confirmar de nuevo.',
    },
    waiting: {
      label: 'Esperando a {{name}}',
      message: 'Ya confirmaste. Falta {{name}}. Tras cualquier cambio, tendrás que confirmar de nuevo.',
    },
    frozen: { label: 'Confirmada', message: 'Confirmada por ambas partes. Ya no se puede cambiar.' },
    closed: {
      label: 'Sin terminar',
      message: '{{name}} eliminó su cuenta, así que esta acta no se puede terminar en la app.',
    },
  },
  progress: 'Espacios revisados: {{checkedCount}} de {{roomCount}}',
  room: {
    action: 'Describir',
    actionLabel: 'Describir: {{room}}',
    add: 'Añadir espacio',
    name: 'Espacio',
    condition: 'Estado',
    notes: 'Notas',
    notesHint: 'Paredes, suelo, ventanas, instalaciones, lecturas de medidores, llaves.',
    atMoveInUnconfirmed: 'A la entrada, sin confirmar por ambas partes: {{condition}}',
    atMoveIn: 'A la entrada: {{condition}}',
    remove: {
      title: '¿Quitar este espacio?',
      message: 'Se eliminarán sus notas y fotos.',
      confirmLabel: 'Quitar espacio',
    },
  },
  remark: {
    action: 'Comentar',
    actionLabel: 'Comentar: {{room}}',
    field: 'Tu comentario',
    hint: 'Di qué falta o qué ves de otra manera.',
    from: 'Comentario de {{name}}',
  },
  photos: {
    action: 'Fotos',
    add: 'Añadir fotos: {{room}}',
    label: '{{room}}, foto {{position}}',
    remove: { title: '¿Quitar esta foto?', message: 'Se eliminará del acta.', confirmLabel: 'Quitar foto' },
  },
  confirm: {
    action: 'Confirmar acta',
    message:
      'Aceptas que esta acta, con sus comentarios y fotos, refleja el estado de la vivienda. Cuando ambas partes confirmen, no se podrá cambiar.',
    submit: 'Confirmo',
  },
  pdf: 'Acta en PDF',
};

export const errors: SpanishTexts<typeof english.errors> = {
  CONDITION_REPORT_CHANGED: 'El acta acaba de cambiar. Cierra esto y vuelve a leerla antes de confirmar.',
  CONDITION_REPORT_CLOSED: 'Esta acta ya no se puede cambiar.',
  CONDITION_REPORT_INCOMPLETE: 'Primero indica el estado de cada espacio.',
  ROOM_HAS_REMARKS: 'Este espacio tiene comentarios o fotos de la otra parte y no se puede quitar.',
  TOO_MANY_REPORT_PHOTOS: `Cada parte puede añadir hasta ${MAX_PHOTO_COUNT_PER_PARTY} fotos a un acta.`,
  TOO_MANY_ROOMS: `Un acta puede tener hasta ${MAX_ROOM_COUNT} espacios.`,
};
