import type * as english from '../en/invitations';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  optIn: 'Recibir invitaciones',
  optInHint:
    'Los arrendadores verificados con una vivienda adecuada ven tu fecha de entrada, el tamaño de tu hogar, si tienes mascotas y si tienes todo listo. Tu nombre queda oculto hasta que respondas o envíes una solicitud.',
  received: 'Invitaciones para ti',
  dismiss: 'Descartar {{title}}',
  renters: {
    title: 'Posibles inquilinos',
    hint: 'Estas personas buscan una vivienda así. Sabrás quiénes son cuando respondan o envíen una solicitud.',
    moveIn: 'Se muda el {{date}}',
    ready: 'Tiene todo listo',
    invite: 'Invitar',
    invited: 'Enviada',
    emptyTitle: 'Aún no hay posibles inquilinos',
    emptyMessage: 'Aparecen aquí cuando el anuncio coincide con su búsqueda y aceptan invitaciones.',
  },
};
