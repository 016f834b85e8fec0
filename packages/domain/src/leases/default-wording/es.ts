import type { LeaseWording } from './lease-wording.ts';

export const spanishWording: LeaseWording = {
  locale: 'es',
  fixedTerm: {
    term: 'El contrato empieza el {{startDate}} y su último día es el {{endDate}}.',
    rentChange: 'La renta no cambia durante la vigencia del contrato.',
  },
  openEnded: {
    term: 'El contrato empieza el {{startDate}} y no tiene fecha de fin. Sigue vigente hasta que una parte lo termine mediante aviso por escrito, con el plazo y por los motivos que exija la ley.',
    rentChange: 'La renta solo cambia por acuerdo firmado o según disponga la ley.',
  },
  firstLease: {
    start:
      'El Arrendador entrega la Vivienda, desocupada, limpia y habitable, y sus llaves en la fecha de inicio. No se debe renta por los días en que el Arrendador retrase la entrega.',
    deposit: 'El depósito es de {{deposit}} y se paga en la fecha de inicio.',
  },
  renewal: {
    start:
      'Renueva el contrato anterior de las partes sobre la Vivienda y lo sustituye desde la fecha de inicio. Los importes debidos por el contrato anterior se siguen debiendo.',
    deposit: 'El depósito de {{deposit}} del contrato anterior se mantiene y no se paga por segunda vez.',
  },
  composeText: (clauses) => `CONTRATO DE ALQUILER DE VIVIENDA

1. PARTES
Este contrato se celebra entre {{landlordName}} (el Arrendador), que tiene la propiedad de la Vivienda o autorización de su propietario para alquilarla, y {{renterName}} (el Inquilino).

2. LA VIVIENDA
El Arrendador alquila al Inquilino la vivienda situada en {{address}} (la Vivienda), con sus instalaciones y los muebles entregados a la entrada.

3. DURACIÓN
${clauses.term} ${clauses.start}

4. RENTA
La renta es de {{rent}} al mes y vence el día {{dueDay}} de cada mes. Todos los importes están en {{currency}}. Un periodo de renta incompleto se cobra por días. Un pago cuyo día de vencimiento sea anterior a la fecha de inicio vence en esa fecha, y uno cuyo día de vencimiento sea posterior al último día vence el último día. El Arrendador indica por escrito al Inquilino dónde pagar y registra cada pago recibido. ${clauses.rentChange}

5. GASTOS Y SUMINISTROS
Gastos mensuales, que vencen y se prorratean con la renta: {{monthlyFees}}
Gastos únicos, que vencen en la fecha de inicio: {{oneTimeFees}}
El Inquilino paga los suministros y servicios usados en la Vivienda, salvo los que cubran los gastos anteriores o las condiciones adicionales. El Arrendador paga los impuestos y seguros que correspondan al propietario.

6. DEPÓSITO
${clauses.deposit} El Arrendador lo custodia como exija la ley y solo puede deducir de él los importes sin pagar y el valor de los daños que excedan el desgaste normal. Devuelve el resto, con una lista detallada de las deducciones, dentro de los 30 días siguientes a la salida del Inquilino, o antes si la ley lo exige.

7. USO Y OCUPANTES
La Vivienda se destina a residencia particular. Número de ocupantes: {{occupants}}. El Inquilino cumple las normas del edificio, no molesta a los vecinos y no subarrienda ni cede el contrato sin el consentimiento escrito del Arrendador.

8. MASCOTAS
Se admiten las mascotas que el Inquilino declaró en la solicitud, salvo que las condiciones adicionales digan otra cosa. Cualquier otra mascota requiere el consentimiento escrito del Arrendador. Un animal de asistencia no lo requiere.

9. CUIDADO Y REPARACIONES
El Arrendador mantiene seguros y en funcionamiento la estructura, el agua, la calefacción, la electricidad y los aparatos entregados, y hace las reparaciones en un plazo razonable. El Inquilino mantiene limpia la Vivienda, avisa de los desperfectos sin demora y paga los daños que excedan el desgaste normal causados por él, otros ocupantes o sus visitas. Las modificaciones requieren el consentimiento escrito del Arrendador.

10. PRIVACIDAD Y ACCESO
El Inquilino puede vivir en la Vivienda sin ser molestado. El Arrendador puede entrar para reparaciones, inspecciones o visitas a una hora razonable, avisando por escrito al menos 24 horas antes, y sin aviso solo en una emergencia.

11. FIN DEL CONTRATO
Las partes pueden renovar el contrato o terminarlo antes de tiempo por acuerdo escrito. Cualquiera de ellas puede terminarlo por un incumplimiento grave que la otra no haya corregido tras un aviso por escrito, con los plazos y el procedimiento que fije la ley. Al final, el Inquilino devuelve todas las llaves y deja la Vivienda sin pertenencias y en el estado en que la recibió, salvo el desgaste normal.

12. AVISOS
Un mensaje en Rental Companion cuenta como aviso por escrito, salvo cuando la ley exija otra forma.

13. LEY APLICABLE
Este contrato se rige por la ley del lugar donde está la Vivienda. Nada en él suprime un derecho que esa ley declare irrenunciable. Si una cláusula es nula, las demás siguen vigentes.

14. CONDICIONES ADICIONALES
{{additionalTerms}}

15. ACUERDO COMPLETO Y FIRMAS
Este es el acuerdo completo, y cualquier cambio requiere la firma de ambas partes. Las partes firman electrónicamente y quieren que sus firmas las obliguen igual que las manuscritas. El contrato entra en vigor cuando ambas hayan firmado.`,
};
