import type { Field } from './types';

/**
 * The header names of each field. The required fields are listed in all of the app's languages;
 * the rest of a translated Strong header is identified by position.
 */
export const HEADER_NAMES: Record<Field, string> = {
  date: `Date, Workout Date, Fecha, Data, Datum, Tarih, Дата, التاريخ, تاريخ, तारीख, दिनांक, Tanggal,
    Ngày, วันที่, 日付, 日時, 날짜, 日期`,
  exercise: `Exercise, Exercise Name, Exercise Title, Ejercicio, Nombre del ejercicio, Exercício,
    Nome do exercício, Exercice, Nom de l'exercice, Übung, Name der Übung, Übungsname, Esercizio,
    Nome esercizio, Nome dell'esercizio, Oefening, Naam oefening, Ćwiczenie, Nazwa ćwiczenia, Övning,
    Övningsnamn, Egzersiz, Egzersiz adı, Упражнение, Название упражнения, Вправа, Назва вправи,
    التمرين, व्यायाम, व्यायाम का नाम, Latihan, Bài tập, Tên bài tập, ท่าออกกำลังกาย, ชื่อท่า, 種目, 種目名,
    エクササイズ, エクササイズ名, 운동, 动作, 动作名称, 练习, 练习名称`,
  weight: `Weight, Load, Peso, Carga, Poids, Gewicht, Ciężar, Waga, Vikt, Ağırlık, Вес, Вага, الوزن,
    वज़न, वजन, Berat, Beban, Khối lượng, Trọng lượng, Mức tạ, น้ำหนัก, 重量, 重さ, 무게, 중량`,
  reps: `Reps, Rep, Repetitions, Repeticiones, Repetições, Répétitions, Wiederh., Wiederholungen, Wdh.,
    Ripetizioni, Rip., Herhalingen, Powtórzenia, Repetitioner, Tekrar, Повторения, Повторы, Повторення,
    التكرارات, दोहराव, Repetisi, Số lần, Lần lặp, จำนวนครั้ง, ครั้ง, 回数, レップ, レップ数, 횟수, 렙, 次数`,
  workoutId: 'Workout #, Workout Id',
  workoutName: `Workout Name, Title, Name, Workout, Nom de l'entraînement, Nombre del entrenamiento,
    Nome do treino`,
  workoutNotes: `Workout Notes, Workout Note, Description, Workout-Notizen, Notes d'entraînement`,
  startTime: 'Start Time',
  endTime: 'End Time',
  duration: 'Duration, Duration (sec), Workout Duration, Dauer, Durée, Duración, Duração, Durata',
  plan: 'Plan',
  importKey: 'Import Key',
  exerciseIndex: 'Exercise Index',
  exerciseId: 'Exercise Id',
  exerciseNotes: 'Notes, Note, Exercise Notes, Comment, Notizen, Notas',
  category: 'Category, Categories, Muscle Group',
  equipment: 'Equipment',
  trackedLift: 'Tracked Lift',
  isAssisted: 'Is Assisted',
  superset: 'Superset, Superset Id',
  setOrder:
    'Set Order, Reihenfolge festlegen, Ordre de la série, Orden de la serie, Ordem da série',
  setCount: 'Sets',
  setType: 'Set Type',
  isWarmup: 'Is Warmup',
  status: 'Status',
  weightUnit: 'Weight Unit, Unit, Gewichtseinheit, Unité de poids, Unidad de peso',
  enteredUnit: 'Entered Unit',
  assistance: 'Assistance Kg',
  rpe: 'RPE',
};
