import type * as english from '../en/profiles';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  complete: 'Completar perfil',
  edit: 'Editar perfil',
  editTitle: 'Tu perfil',
  preview: 'Lo que ve el arrendador',
  phoneInvalid: 'Escribe el número completo con el código de país, como +34 o +52',
  completeness: {
    label: 'Progreso del perfil',
    value: 'Perfil completo al {{percentage}} %',
    ready: 'Cada solicitud se completa con tu perfil. Los arrendadores solo lo ven cuando envías una.',
    notReady: 'Llega al {{percentage}} % para enviar solicitudes. Escribes estos datos una vez y sirven para todas.',
  },
  sections: { personal: 'Datos personales', income: 'Trabajo e ingresos', household: 'Quién vive contigo' },
  fields: {
    legalName: 'Nombre legal',
    dob: 'Fecha de nacimiento',
    phone: 'Teléfono',
    currentAddress: 'Dirección actual',
    employer: 'Empresa u ocupación',
    monthlyIncome: 'Ingresos mensuales',
    occupants: 'Ocupantes',
    pets: 'Mascotas',
    bio: 'Sobre ti',
  },
  hints: {
    monthlyIncome: 'Incluye becas y ayudas regulares. Escribe 0 si no tienes.',
    legalName: 'Como aparece en tu identificación. Irá en tu contrato.',
    employer: 'También vale estudiar, trabajar por cuenta propia o la jubilación.',
    occupants: 'Todas las personas que vivirán allí, contándote a ti.',
    bio: 'Preséntate en un máximo de {{limit}} caracteres.',
  },
  household: {
    occupants_one: '{{count}} persona',
    occupants_many: '{{count}} de personas',
    occupants_other: '{{count}} personas',
    pets: 'Con mascotas',
    noPets: 'Sin mascotas',
  },
  references: {
    title: 'Referencias',
    hint: 'Opcional. Un arrendador anterior o un empleador que pueda recomendarte.',
    label: 'Referencia: {{relation}}',
    name: 'Nombre',
    relation: 'Relación contigo',
    contact: 'Teléfono o correo',
    add: 'Añadir referencia',
    remove: 'Quitar esta referencia',
  },
};

export const errors: SpanishTexts<typeof english.errors> = {
  BIRTH_DATE_NOT_PAST: 'Tu fecha de nacimiento debe ser anterior a hoy.',
};
