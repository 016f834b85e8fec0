import type * as english from '../en/privacy';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  export: {
    title: 'Exportar tus datos',
    heading: 'Todo en un archivo ZIP',
    message:
      'Contiene tus datos, mensajes, contratos, pagos y archivos. No está cifrado, así que guárdalo en un lugar seguro.',
    submit: 'Exportar',
  },
  deletion: {
    title: 'Eliminar cuenta',
    warning: 'No se puede deshacer. Exporta antes tus datos si quieres conservar tus contratos o comprobantes.',
    erased: {
      title: 'Se borra',
      message: 'Tu perfil, Bóveda, borradores, fotos y todo lo que compartiste en solicitudes.',
    },
    ended: {
      title: 'Se termina',
      message:
        'Solicitudes abiertas, visitas, anuncios y contratos sin firmar. Un alquiler en curso solo termina en esta app: el contrato sigue vigente.',
    },
    kept: {
      title: 'Lo conserva la otra parte',
      message: 'Los contratos firmados, sus pagos y tus chats con esa persona.',
    },
    question: {
      title: '¿Eliminar tu cuenta para siempre?',
      message: 'No se puede deshacer.',
      confirmLabel: 'Eliminar mi cuenta',
    },
  },
};
